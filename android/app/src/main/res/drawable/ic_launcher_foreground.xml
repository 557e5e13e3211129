<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="0.52"
    android:scaleY="0.52"
    android:translateX="28"
    android:translateY="28">
    <path
      android:pathData="M58.3,7.3A43.5,43.5 0,0 1,92.7 41.7M92.7,58.3A43.5,43.5 0,0 1,58.3 92.7M41.7,92.7A43.5,43.5 0,0 1,7.3 58.3"
      android:strokeColor="#B8F23D"
      android:strokeLineCap="round"
      android:strokeWidth="13" />
    <path
      android:pathData="M7.3,41.7A43.5,43.5 0,0 1,41.7 7.3"
      android:strokeColor="#586174"
      android:strokeLineCap="round"
      android:strokeWidth="13" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M50,29C50,29 35.5,45.5 35.5,55.5A14.5,14.5 0,0 0,64.5 55.5C64.5,45.5 50,29 50,29Z" />
  </group>
</vector>
