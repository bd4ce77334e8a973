<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- So that no library can bring it back. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
