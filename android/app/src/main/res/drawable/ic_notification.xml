<!-- The paths of logo/monochrome.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M34.5,26 L28,13 c-1,-3 2,-5 5,-4 l6,3 l6,-5 c2,-1.5 4,-1.5 6,0 l6,5 l6,-3 c3,-1 6,1 5,4 l-6.5,13 z"
        android:fillColor="#ffffff" />
    <path
        android:pathData="M37,31 C24,39 13,53 13,67 c0,15 12,23 35,23 s35,-8 35,-23 c0,-14 -11,-28 -24,-36 z M31,64 a17,17 0 1,0 34,0 a17,17 0 1,0 -34,0 z"
        android:fillColor="#ffffff"
        android:fillType="evenOdd" />
    <path
        android:pathData="M59,28.5 c7,-2 13,-1 18,3"
        android:strokeColor="#ffffff"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M41,55 h14 M41,60.5 h14 M44,55 c10,0 10,11 0,11 h-2 l10,8"
        android:strokeColor="#ffffff"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
