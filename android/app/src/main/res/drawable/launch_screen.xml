<!-- Matches src/components/LaunchView.tsx. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary" />
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
