<network-security-config>
    <!-- Captive portals and UPnP devices use plain HTTP, at addresses that are unknown in advance. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
