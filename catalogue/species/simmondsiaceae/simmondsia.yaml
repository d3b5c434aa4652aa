species:
  - id: 959
    latin: Simmondsia chinensis
    name: Jojoba
    other_names: [Goatnut, Deernut]
    synonyms: [Simmondsia californica]
    states: AZ CA UT
    frequency: common
    caution:
      poison: The seeds are toxic to people and pets.
    plant: {habit: shrub, form: bushy, height_ft: [3, 16], spread: 1.3, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [0.75, 2], outline: [elliptic, oblong], ratio: 2.4, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.02, color: gray-green, underside: [green, pale]}
    flower: {color: [yellow-green, yellow, green]}
    fruit: {type: capsule, also: [nut, acorn], color: [brown, green, tan], size_in: 0.9, ratio: 1.5, parts: 3, posture: hanging, details: [calyx, closed]}
    bark: {type: smooth, color: gray, twig: green}
    account:
      look_for: Thick gray-green leaves standing upright in pairs like rabbit ears, with acornlike fruit on female bushes.
      description: A dense, long-lived desert evergreen that turns its leaves edge-on to the noon sun. Its seeds hold a liquid wax that replaced sperm whale oil as a fine lubricant. Deer, bighorn sheep and javelinas all feed on the plant.
      size: Generally 3 to 7 ft tall and wider than high; exceptional bushes reach 16 ft.
      leaves: Opposite, leathery and nearly stalkless, ¾ to 2 in long, dull and alike on both faces.
      flowers: Without petals, from December to May. Males form yellowish knots; females are green, single and nodding.
      fruit: A pointed capsule almost 1 in long, clasped by five sepals, dropping one wrinkled brown seed in summer.
      bark: Smooth and light gray.
      twigs: Stiff, jointed and repeatedly forked.
      habitat: Rocky slopes and washes of the Sonoran Desert and dry coastal hills, below about 5,000 ft.
    similar:
      Garrya wrightii: Its paired leaves are stalked and sharp-tipped, and it bears small purple berries.
      Arctostaphylos pungens: Has alternate leaves and smooth, dark red bark.
