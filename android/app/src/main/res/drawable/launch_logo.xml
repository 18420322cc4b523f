<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="192dp"
  android:height="192dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="36" android:translateY="36">
    <path android:fillColor="@color/accent" android:fillAlpha="0.55" android:pathData="M12,0L2,9.5H12Z" />
    <path android:fillColor="@color/accent" android:fillAlpha="0.8" android:pathData="M12,0L22,9.5H12Z" />
    <path android:fillColor="@color/accent" android:pathData="M2,9.5L12,24V9.5Z" />
    <path android:fillColor="@color/accent" android:fillAlpha="0.62" android:pathData="M22,9.5L12,24V9.5Z" />
  </group>
</vector>
