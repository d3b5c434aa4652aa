species:
  - id: 11
    latin: Grayia spinosa
    name: Spiny hopsage
    other_names: [Hopsage]
    synonyms: [Atriplex grayi, Atriplex spinosa]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1, 5], spread: 1.2, thorns: always}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [0.4, 1.5], outline: [oblanceolate, elliptic, obovate], ratio: 3, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.05, color: gray-green, underside: [green, pale], details: fleshy}
    flower: {color: [green, yellow-green]}
    fruit: {type: wafer, also: dry, color: [pink, red, cream, yellow-green], size_in: 0.45, ratio: 1.05, cluster: spike}
    bark: {color: gray, type: fibrous, twig: red-brown}
    account:
      look_for: A spiny desert shrub whose branch tips are packed with flat, round, rose or cream pouches in late spring.
      description: Female plants in fruit are among the most colorful sights of the cold desert, and are often mistaken for shrubs in bloom. By midsummer the fruit and most or all of the leaves have dropped, leaving a gray skeleton until late winter.
      size: Generally 1 to 3 ft tall, occasionally 5 ft, with many stiff branches.
      leaves: Alternate, slightly fleshy and about ½ to 1½ in long, widest above the middle. They are untoothed and dull green, often with a whitish tip.
      flowers: Small, greenish and without petals, in short spikes from March to June. The sexes are usually on separate bushes.
      fruit: A thin, winged sac about ½ in across, made of two joined bracts around one seed.
      bark: Gray on old wood; younger stems are red-brown and shed whitish strings.
      twigs: Rigid, pale-striped and spine-tipped, dotted with plump round buds when bare.
      habitat: Valleys and foothills among sagebrush, shadscale, blackbrush or Joshua trees, up to about 8,000 ft.
    similar:
      Atriplex confertifolia: Leaves are rounder and mealy gray, and the two fruit bracts gape at the top.
      Lycium andersonii: Bears tubular flowers and juicy red berries.
