species:
  - id: 56
    latin: Rhapidophyllum hystrix
    name: Needle palm
    other_names: [Porcupine palm, Blue palmetto]
    states: AL FL GA MS SC
    frequency: scarce
    plant: {habit: shrub, form: palmetto, height_ft: [3, 10], spread: 1.3, density: dense, thorns: always}
    leaf: {type: fan, arrangement: [alternate, whorled], persistence: evergreen, length_in: [18, 36], stalk: 1.2, sinus: 0.92, color: dark, underside: [pale, white-felt], details: glossy}
    flower: {color: [yellow, purple, brown]}
    fruit: {type: berry, also: dry, color: [red-brown, brown], size_in: 0.75, ratio: 1.2, cluster: head, details: hairy}
    bark: {type: thatched, color: dark-brown, details: thorns}
    account:
      look_for: A low, glossy fan palm whose stubby trunk bristles with long black needles.
      description: A shade-loving palm that slowly suckers into a rounded clump on the forest floor. The needles are hidden by foliage and are easy to kneel or reach into by accident. Though scattered and local in the wild, it is among the most cold-hardy of all palms and is grown far to the north.
      size: Generally 3 to 6 ft tall, sometimes 10 ft, with a trunk seldom over 3 ft.
      leaves: Fans up to 3 ft across, split almost to the stalk into blunt, ragged-tipped straps, deep green above and dull silver below.
      flowers: Yellowish, brownish or purplish, packed in a short cluster down among the needles in spring and early summer.
      fruit: Red-brown, woolly and about ¾ in long, often staying trapped in the crown.
      bark: A thick mat of dark fibers, pierced by needles 4 to 10 in long.
      twigs: Lacking. The slender leafstalks themselves are smooth.
      habitat: Moist ravines, floodplain forests, seeps and limestone sinks, mainly on the Coastal Plain.
    similar:
      Sabal minor: Has no needles, and its flower stalks rise above the bluish leaves.
      Serenoa repens: Leafstalks are saw-toothed, and the stem has no needles.
