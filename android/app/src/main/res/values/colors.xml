<resources>
    <color name="background">#F3F3F5</color>
    <color name="primary">#5B34D9</color>
    <color name="icon_background">#5B34D9</color>
</resources>
