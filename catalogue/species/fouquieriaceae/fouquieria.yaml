species:
  - id: 489
    latin: Fouquieria splendens
    name: Ocotillo
    other_names: [Coachwhip, Candlewood]
    states: AZ CA NM NV TX
    frequency: common
    plant: {habit: shrub, form: wands, height_ft: [7, 30], spread: 0.8, stems: 22, thorns: always}
    leaf: {type: [simple, leafless], arrangement: [alternate, whorled], persistence: deciduous, length_in: [0.5, 2], outline: [obovate, oblanceolate], ratio: 2.2, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.05, color: green, underside: green, details: clustered}
    flower: {color: [red, orange], type: tube, size_in: 0.8, cluster: panicle, petals: 5, posture: erect, details: long-stamens}
    fruit: {type: capsule, color: [tan], size_in: 0.7, ratio: 2.5, cluster: panicle, posture: erect, parts: 3}
    bark: {color: gray-brown, twig: gray}
    account:
      look_for: A sheaf of long, spiny, unbranched canes that fan out from the ground, tipped with red flowers in spring.
      description: For much of the year this desert shrub looks like a bundle of dead sticks. Within days of rain it turns green from top to bottom, then drops its leaves as the soil dries, sometimes several times a year. It is not a cactus.
      size: Usually 7 to 20 ft tall, rarely 30 ft, with dozens of canes about an inch thick.
      leaves: Spoon-shaped, smooth-edged and ½ to 2 in long, mostly in small clusters just above the spines.
      flowers: Scarlet tubes up to 1 in long with protruding stamens, crowded in clusters up to 10 in long from March to June. Hummingbirds visit them.
      fruit: A tan, three-parted capsule about ¾ in long that sheds flat, white-fringed seeds.
      bark: Gray and waxy, with green streaks between the ridges.
      twigs: The canes seldom branch. Each stiff spine is the hardened stalk of a fallen leaf.
      habitat: Rocky slopes, mesas and outwash plains of the Sonoran and Chihuahuan deserts, up to about 6,000 ft.
