species:
  - id: 366
    latin: Eysenhardtia texana
    name: Texas kidneywood
    other_names: [Vara dulce]
    states: TX
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [4, 12], spread: 0.8, density: sparse}
    leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, length_in: [1, 3.5], outline: oblong, ratio: 2.7, margin: entire, tip: [round, notched], base: round, veins: faint, leaflets: [15, 41], leaflet_in: 0.3, color: green, underside: [green, hairy], scent: strong}
    flower: {color: [white, cream], type: pea, size_in: 0.2, cluster: spike, posture: erect}
    fruit: {type: pod, also: dry, color: [brown, green], size_in: 0.33, ratio: 4, cluster: spike, posture: erect, details: curved}
    bark: {color: gray, type: scaly, twig: gray-brown}
    account:
      look_for: An airy, thornless shrub with fine feathery leaves that smell sharply of citrus peel when rubbed.
      description: Among the many small-leaved legumes of the Texas brush, this one stands out for having no spines and only once-divided leaves. It flowers in waves after rain and hums with bees. Deer browse it hard, and it sheds its foliage in drought.
      size: Usually 4 to 10 ft tall, sometimes 12 ft, with several slim stems.
      leaves: Alternate and 1 to 3½ in long, with 15 to 41 tiny oblong leaflets dotted beneath with brown glands.
      flowers: Small, white and sweet-scented, in upright spikes up to 4 in long from April to October.
      fruit: A gland-dotted, one-seeded pod about ⅓ in long, curving upward.
      bark: Gray, breaking into thin strips with age.
      twigs: Slender and minutely downy.
      habitat: Limestone hills, canyons and brushland of central and southern Texas.
    similar:
      Aloysia gratissima: Has similar white spikes but undivided, opposite leaves.
      Amorpha fruticosa: Leaflets are much larger, and the flowers are purple.
