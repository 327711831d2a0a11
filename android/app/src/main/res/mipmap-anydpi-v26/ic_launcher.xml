<!-- The inset keeps the logo inside the 66dp circle that every launcher mask shows. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/primary" />
    <foreground>
        <inset android:drawable="@drawable/logo" android:inset="24%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="24%" />
    </monochrome>
</adaptive-icon>
