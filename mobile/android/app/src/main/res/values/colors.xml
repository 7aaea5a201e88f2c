<resources>
    <color name="navy">#1E3A8A</color>
    <color name="page">#FFFFFF</color>
</resources>
