<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group android:translateX="-1" android:translateY="-1">
        <path android:fillColor="#FFFFFF" android:pathData="M25 32a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z" />
        <path
            android:pathData="M20.7 20.7a16 16 0 0 0 0 22.6M43.3 20.7a16 16 0 0 1 0 22.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M13.6 13.6a26 26 0 0 0 0 36.8M50.4 13.6a26 26 0 0 1 0 36.8"
            android:strokeAlpha="0.55"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
