<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="28" android:translateY="28">
        <path android:fillColor="#F97316" android:pathData="M25 32a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z" />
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
