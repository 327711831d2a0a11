<!-- The system draws this at 288dp, so the inset leaves 120dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="29.17%" />
