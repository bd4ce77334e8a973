<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- To load JavaScript from Metro. A release has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
