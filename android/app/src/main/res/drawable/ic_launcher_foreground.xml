<!-- The foreground of assets/app-icon.svg, in the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1536"
  android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <group android:rotation="-12" android:pivotX="374" android:pivotY="423">
      <path android:fillColor="#8FC0FF" android:pathData="M326,298h96a40,40 0 0 1 40,40v170a40,40 0 0 1 -40,40h-96a40,40 0 0 1 -40,-40v-170a40,40 0 0 1 40,-40z" />
    </group>
    <path android:fillColor="#FFB85C" android:pathData="M517,214a85,85 0 0 1 85,85v160a85,85 0 0 1 -85,85a85,85 0 0 1 -85,-85v-160a85,85 0 0 1 85,-85z" />
    <path android:fillColor="#FF9CC6" android:pathData="M658,310a98,98 0 0 1 98,98a98,98 0 0 1 -98,98a98,98 0 0 1 -98,-98a98,98 0 0 1 98,-98z" />
    <path android:fillColor="#E4F3F0" android:pathData="M252,540h520v190a80,80 0 0 1 -80,80H332a80,80 0 0 1 -80,-80z" />
    <path android:fillColor="#FFFFFF" android:pathData="M252,444h520a40,40 0 0 1 40,40v40a40,40 0 0 1 -40,40h-520a40,40 0 0 1 -40,-40v-40a40,40 0 0 1 40,-40z" />
    <path android:fillColor="#0A776A" android:pathData="M449,622h126a27,27 0 0 1 27,27a27,27 0 0 1 -27,27h-126a27,27 0 0 1 -27,-27a27,27 0 0 1 27,-27z" />
  </group>
</vector>
