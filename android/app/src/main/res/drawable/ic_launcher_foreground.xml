<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="1.75" android:scaleY="1.75" android:translateX="33" android:translateY="34">
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.55" android:pathData="M12,0L2,9.5H12Z" />
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.8" android:pathData="M12,0L22,9.5H12Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M2,9.5L12,24V9.5Z" />
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.62" android:pathData="M22,9.5L12,24V9.5Z" />
  </group>
</vector>
