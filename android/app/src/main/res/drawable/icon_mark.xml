<!-- Written by scripts/icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path
        android:pathData="M34,44V39Q34,34 39,34H44M64,34H69Q74,34 74,39V44M74,64V69Q74,74 69,74H64M44,74H39Q34,74 34,69V64"
        android:strokeColor="#1A1000" android:strokeWidth="4"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path
        android:pathData="M42,58C46,51 51,45 53,46C56,48 48,61 52,62C55,63 59,53 62,53C64,53 63,58 67,57"
        android:strokeColor="#FFFFFF" android:strokeWidth="5"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
