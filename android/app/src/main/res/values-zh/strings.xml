<resources>
    <string name="app_name">叶历</string>
</resources>
