<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.2"
        android:scaleY="0.2"
        android:translateX="0.8"
        android:translateY="4.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18,0H94A18,18 0 0 1 112,18V46A18,18 0 0 1 94,64H48.5L28.5,80A1.5,1.5 0 0 1 26,78.8V64H18A18,18 0 0 1 0,46V18A18,18 0 0 1 18,0ZM21,37.1L31,34.5V17A4,4 0 0 1 39,17L39,32.4L45,30.8V17A4,4 0 0 1 53,17L53,28.7L59,27.1V17A4,4 0 0 1 67,17L67,25L73,23.4V17A4,4 0 0 1 81,17L81,21.2L89,19.1A4,4 0 0 1 91,26.9L81,29.5V47A4,4 0 0 1 73,47L73,31.6L67,33.2V47A4,4 0 0 1 59,47L59,35.3L53,36.9V47A4,4 0 0 1 45,47L45,39L39,40.6V47A4,4 0 0 1 31,47L31,42.8L23,44.9A4,4 0 0 1 21,37.1Z" />
    </group>
</vector>
