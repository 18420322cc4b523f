<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="#4F46E5" android:endColor="#312E81" />
</shape>
