<resources>
    <string name="background_channel_name">Keeping watch</string>
    <string name="background_channel_description">Shows what Picket is watching while it is closed.</string>
    <string name="background_title">Picket is keeping watch</string>
    <string name="background_wifi_paused_title">Wi-Fi watch is paused</string>
    <string name="background_wifi_paused_text">Open Picket to resume it. Allow location all the time to keep it on after a restart.</string>
    <string name="background_pause">Pause</string>
</resources>
