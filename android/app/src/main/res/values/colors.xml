<resources>
    <color name="primary">#0C7489</color>
    <color name="bootsplash_background">#06221c</color>
</resources>
