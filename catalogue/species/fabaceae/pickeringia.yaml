species:
  - id: 382
    latin: Pickeringia montana
    name: Chaparral pea
    other_names: [Stingaree-bush]
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1.2, density: dense, thorns: always}
    leaf: {type: [trifoliate, simple], arrangement: alternate, persistence: evergreen, length_in: [0.3, 0.9], outline: [obovate, elliptic, oblanceolate], ratio: 2.1, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.03, leaflets: [3, 3], leaflet_in: 0.55, color: blue-green, underside: [green, hairy]}
    flower: {color: [magenta, pink, purple], type: pea, size_in: 0.7, eye: yellow}
    fruit: {type: pod, color: [brown, tan], size_in: 1.7, ratio: 7}
    bark: {color: gray, twig: green}
    account:
      look_for: A stiff, spiny evergreen with tiny three-part leaves and vivid magenta pea flowers.
      description: The only species in its genus, this shrub makes some of the most impassable patches in the chaparral. It seldom sets seed, spreading instead from its roots, particularly after fire. Plants in southern California are gray with down.
      size: Usually 3 to 7 ft tall, up to 10 ft, and intricately branched.
      leaves: Alternate and nearly stalkless, with three firm leaflets about ½ in long, or sometimes only one.
      flowers: About ¾ in long, with a yellowish mark on the upper petal, borne singly near the twig ends from May to August.
      fruit: A flat pod 1¼ to 2½ in long, slightly pinched between the seeds and rarely found.
      bark: Gray and smooth to slightly rough.
      twigs: Olive green and widely spreading, each hardening into a long thorn.
      habitat: Dry ridges and rocky slopes with chamise and manzanita, below about 5,500 ft.
    similar:
      Ceanothus leucodermis: Has undivided, three-veined leaves and clusters of tiny blue or white flowers.
      Rhamnus crocea: Leaves are undivided and glossy, and the fruit is a red berry.
