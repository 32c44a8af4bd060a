<!-- assets/app-icon-monochrome.svg, in the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1536"
  android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <path android:fillColor="#FFFFFF" android:pathData="M283,420l-13,-62a40,40 0 0 1 31,-47l94,-20a40,40 0 0 1 15,0v129z" />
    <path android:fillColor="#FFFFFF" android:pathData="M432,420v-121a85,85 0 0 1 170,0v121z" />
    <path android:fillColor="#FFFFFF" android:pathData="M624,420v-104a98,98 0 0 1 131,104z" />
    <path android:fillColor="#FFFFFF" android:pathData="M252,444h520a40,40 0 0 1 40,40v40a40,40 0 0 1 -40,40h-520a40,40 0 0 1 -40,-40v-40a40,40 0 0 1 40,-40z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M252,588h520v142a80,80 0 0 1 -80,80H332a80,80 0 0 1 -80,-80zM449,646h126a27,27 0 0 1 27,27a27,27 0 0 1 -27,27h-126a27,27 0 0 1 -27,-27a27,27 0 0 1 27,-27z" />
  </group>
</vector>
