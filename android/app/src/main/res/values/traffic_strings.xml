<resources>
    <string name="traffic_channel_name">Traffic Monitor</string>
    <string name="traffic_channel_description">Shows while Picket is listing the connections of this phone.</string>
    <string name="traffic_title">Traffic Monitor is on</string>
    <string name="traffic_text">Picket is listing the connections of this phone. The list stays on this phone.</string>
    <string name="traffic_stop">Stop</string>
    <string name="traffic_session_name">Picket Traffic Monitor</string>
    <string name="traffic_system_app_label">Android system</string>
</resources>
