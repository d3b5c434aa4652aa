species:
  - id: 525
    latin: Fendlera rupicola
    name: Cliff fendlerbush
    other_names: [Fendlerbush, False mock orange]
    synonyms: [Fendlera wrightii]
    states: AZ CO NM NV TX UT
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [3, 10], spread: 0.8, density: sparse}
    leaf: {type: simple, arrangement: opposite, persistence: deciduous, length_in: [0.5, 1.5], outline: [lance, linear, elliptic], ratio: 4.5, margin: entire, tip: [acute, round], base: wedge, veins: three, stalk: 0.02, color: green, underside: [hairy, green, pale], details: [rolled, clustered]}
    flower: {color: [white, pink], type: open, size_in: 1.3, petals: 4}
    fruit: {type: capsule, color: [tan, gray, green], size_in: 0.5, ratio: 1.8, parts: 4, posture: erect, details: [beaked, calyx]}
    bark: {type: fibrous, color: gray, twig: tan}
    account:
      look_for: White flowers with four spoon-shaped petals, so narrow at the base that daylight shows between them.
      description: A stiff, gray, unremarkable bush for most of the year that turns canyon walls white for a few weeks in spring. It is abundant at Mesa Verde, and is a favorite browse of deer and bighorn sheep.
      size: Typically 3 to 6 ft tall, up to 10 ft.
      leaves: Opposite or bunched, narrow and nearly stalkless, ½ to 1½ in long, slightly rough and often curved.
      flowers: Fragrant, 1 to 1½ in wide, opening from pink buds between March and June.
      fruit: A pointed, woody capsule ½ in long, like a slim acorn, that splits in four and remains for a year.
      bark: Gray, furrowed and finally stringy.
      twigs: Straight, rigid and ribbed, reddish tan when young.
      habitat: Ledges, mesas and rocky pinyon-juniper slopes from 3,000 to 8,000 ft.
    similar:
      Philadelphus microphyllus: Its petals are broad to the base, around dozens of stamens instead of eight.
      Amelanchier utahensis: Has alternate, rounded, toothed leaves and five-petaled flowers.
