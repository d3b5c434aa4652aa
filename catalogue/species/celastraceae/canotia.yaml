species:
  - id: 183
    latin: Canotia holacantha
    name: Canotia
    other_names: [Crucifixion thorn, Mojave thorn]
    states: AZ
    frequency: common
    plant: {habit: [tree, shrub], form: broom, height_ft: [8, 30], spread: 0.8, thorns: always}
    leaf: {type: leafless, color: yellow-green}
    flower: {color: [white, yellow-green, cream]}
    fruit: {type: capsule, color: [red-brown, brown], size_in: 0.55, ratio: 2, parts: 5, posture: erect, details: beaked}
    bark: {type: furrowed, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: A leafless little tree of upswept, yellow-green, broomlike twigs dotted with woody, pointed capsules.
      description: The most plentiful of the three unrelated desert plants called crucifixion thorn, covering whole hillsides below Arizona's Mogollon Rim. From a distance it suggests a palo verde or a thin, pale juniper. The twigs do the work of leaves.
      size: Usually 8 to 15 ft tall, rarely 30 ft, with a short, stout trunk.
      leaves: Reduced to minute scales that fall almost at once.
      flowers: Greenish white, five-petaled and about ¼ in wide, in small clusters along the twigs from May to August.
      fruit: A red-brown, egg-shaped capsule about ½ in long that opens into five split-tipped valves and stays until the next spring.
      bark: Gray-brown and rough on the trunk, green on younger limbs.
      twigs: Slender, fairly flexible and spine-tipped, with a small black patch at each fork.
      habitat: Dry slopes and mesas where desert meets chaparral, from 2,000 to 5,000 ft.
    similar:
      Castela emoryi: Its twigs are much thicker and rigid, with dense knots of old fruit.
      Koeberlinia spinosa: Its stiff, dark green thorns stick out at right angles, and it bears black berries.
      Parkinsonia microphylla: The trunk is smooth and green, and it has yellow flowers and bean pods.
