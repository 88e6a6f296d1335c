<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M66.96,54a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M61.55,67.07a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M48.48,72.48a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M35.41,67.07a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M30,54a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M35.41,40.93a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M48.48,35.52a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M61.55,40.93a5.52,5.52 0,1 0,11.04,0a5.52,5.52 0,1 0,-11.04,0z" />
    <path android:fillColor="#FFC043" android:pathData="M46.2,54a7.8,7.8 0,1 0,15.6,0a7.8,7.8 0,1 0,-15.6,0z" />
</vector>
