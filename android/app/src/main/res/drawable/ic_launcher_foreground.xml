<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.45"
        android:scaleY="0.45"
        android:translateX="28.8"
        android:translateY="37.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18,0H94A18,18 0 0 1 112,18V46A18,18 0 0 1 94,64H48.5L28.5,80A1.5,1.5 0 0 1 26,78.8V64H18A18,18 0 0 1 0,46V18A18,18 0 0 1 18,0ZM21.2,38.1L32,35.2V17A3,3 0 0 1 38,17L38,33.7L46,31.5V17A3,3 0 0 1 52,17L52,30L60,27.8V17A3,3 0 0 1 66,17L66,26.2L74,24.1V17A3,3 0 0 1 80,17L80,22.5L89.2,20.1A3,3 0 0 1 90.8,25.9L80,28.8V47A3,3 0 0 1 74,47L74,30.3L66,32.5V47A3,3 0 0 1 60,47L60,34L52,36.2V47A3,3 0 0 1 46,47L46,37.8L38,39.9V47A3,3 0 0 1 32,47L32,41.5L22.8,43.9A3,3 0 0 1 21.2,38.1Z" />
    </group>
</vector>
