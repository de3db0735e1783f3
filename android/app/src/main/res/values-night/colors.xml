<resources>
    <color name="background">#121116</color>
    <color name="primary">#BBA6FF</color>
</resources>
