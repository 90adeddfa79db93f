<!-- header and primary repeat LIGHT_PALETTE in src/theme/palette.js. -->
<resources>
    <color name="header">#0B4F5C</color>
    <color name="primary">#0B6475</color>
    <color name="notification_accent">@color/primary</color>
</resources>
