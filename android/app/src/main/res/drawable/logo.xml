<!-- The paths of logo/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M37,31 L28,13 c-1,-3 2,-5 5,-4 l6,3 l6,-5 c2,-1.5 4,-1.5 6,0 l6,5 l6,-3 c3,-1 6,1 5,4 l-9,18 z"
        android:fillColor="#e08e00" />
    <path
        android:pathData="M37,31 C24,39 13,53 13,67 c0,15 12,23 35,23 s35,-8 35,-23 c0,-14 -11,-28 -24,-36 z"
        android:fillColor="#ffb300" />
    <path
        android:pathData="M35,31 h26 c6,-1 11,-1 15,2 M61,31 c5,2 9,5 11,10"
        android:strokeColor="#3e2a00"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M31,64 a17,17 0 1,0 34,0 a17,17 0 1,0 -34,0 z"
        android:fillColor="#ffe082" />
    <path
        android:pathData="M41,55 h14 M41,60.5 h14 M44,55 c10,0 10,11 0,11 h-2 l10,8"
        android:strokeColor="#3e2a00"
        android:strokeWidth="2.6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
