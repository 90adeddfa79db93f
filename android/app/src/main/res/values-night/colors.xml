<!-- header and primary repeat DARK_PALETTE in src/theme/palette.js. -->
<resources>
    <color name="header">#0E2A31</color>
    <color name="primary">#62CBDD</color>
</resources>
