<!-- A launcher shows the middle two thirds, which are the iOS icon's 1024 units. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <path
            android:fillColor="#F5F5F3"
            android:pathData="M285,266h66a38,38 0,0 1,38 38v418a38,38 0,0 1,-38 38h-66a38,38 0,0 1,-38 -38v-418a38,38 0,0 1,38 -38zM479,266h66a38,38 0,0 1,38 38v266a38,38 0,0 1,-38 38h-66a38,38 0,0 1,-38 -38v-266a38,38 0,0 1,38 -38zM674,266h66a38,38 0,0 1,38 38v133a38,38 0,0 1,-38 38h-66a38,38 0,0 1,-38 -38v-133a38,38 0,0 1,38 -38z" />
        <path
            android:fillColor="#F3E3A6"
            android:pathData="M636,688a71,71 0,1 0,142 0a71,71 0,1 0,-142 0z" />
    </group>
</vector>
