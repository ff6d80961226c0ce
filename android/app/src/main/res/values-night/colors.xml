<resources>
    <color name="primary">#5FE0B3</color>
</resources>
