<resources>
    <color name="background">#0E1024</color>
</resources>
