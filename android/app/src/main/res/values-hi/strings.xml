<resources>
    <string name="app_name">मंडली</string>
</resources>
