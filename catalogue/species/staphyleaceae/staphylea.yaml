shared:
  leaf: {type: [trifoliate, pinnate], arrangement: opposite, persistence: deciduous, leaflets: [3, 3], margin: fine, base: round, autumn: yellow}
  flower: {color: [white, cream], type: bell, cluster: panicle, petals: 5, posture: hanging}
  fruit: {type: bladder, color: [tan, green, brown], parts: 3, posture: hanging, details: horned}
species:
  - id: 965
    latin: Staphylea bolanderi
    name: Sierra bladdernut
    other_names: [Bolander's bladdernut, California bladdernut]
    states: CA
    frequency: scarce
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.8}
    leaf: {length_in: [2.5, 5], leaflet_in: 1.8, outline: [round, ovate], ratio: 1.3, tip: acute, color: blue-green, underside: [green, pale]}
    flower: {size_in: 0.5, details: long-stamens}
    fruit: {size_in: 1.6, ratio: 1.7, count: 2}
    bark: {type: smooth, color: gray-brown, twig: green}
    account:
      look_for: Three-horned papery bladders dangling beneath paired leaves of three roundish leaflets.
      description: An uncommon shrub found in scattered canyon colonies from the Klamath Mountains down the west side of the Sierra Nevada, as along the roads into Kings Canyon and Sequoia. It is easily passed by until the pods swell in early summer.
      size: From 6 to 20 ft tall, occasionally with a single trunk.
      leaves: Opposite and hairless, with finely toothed, abruptly pointed leaflets 1 to 2½ in long, the middle one stalked.
      flowers: Narrow white bells about ½ in long with protruding stamens, hanging in loose clusters in April and May.
      fruit: An inflated capsule 1 to 2 in long, opening at the tips to drop smooth, light brown seeds.
      bark: Gray-brown, thin and faintly streaked.
      twigs: Slender, smooth and greenish.
      habitat: Wooded or brushy canyon walls from about 800 to 5,500 ft.
    similar:
      Toxicodendron diversilobum: Pacific poison oak has alternate leaves with lobed or wavy leaflets.
      Ptelea crenulata: Has alternate, strong-smelling leaves and flat fruit.
      Acer negundo: Leaflets are coarsely toothed, and the fruits are paired keys.
  - id: 966
    latin: Staphylea trifolia
    name: American bladdernut
    other_names: [Bladdernut]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NE NH NJ NY OH OK PA SC TN VA VT WI WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: thicket, height_ft: [6, 20], spread: 0.9}
    leaf: {length_in: [5, 9], leaflet_in: 3, outline: [elliptic, ovate], ratio: 1.9, tip: [taper, acute], color: green, underside: [pale, hairy, green]}
    flower: {size_in: 0.35}
    fruit: {size_in: 1.7, ratio: 1.4, count: 3}
    bark: {type: striped, color: gray-brown, inner: white, twig: green}
    account:
      look_for: Papery, three-pointed lanterns hanging under paired leaves of three finely toothed leaflets.
      description: A tall, suckering shrub that forms open thickets in the shade along rivers. The air-filled pods float, and by fall their seeds have come loose and rattle when the branch is shaken. In winter the streaked bark is enough to name it.
      size: Usually 6 to 15 ft tall, rarely a 20 ft tree.
      leaves: Opposite, 5 to 9 in long, with a long-stalked middle leaflet and two nearly stalkless ones. They stay green late, then fade to pale yellow.
      flowers: Greenish white bells about ⅓ in long, in drooping clusters as the leaves expand in April and May.
      fruit: A three-chambered bladder 1¼ to 2 in long, green and then brown, with a few hard, shiny seeds.
      bark: Greenish gray to brown, marked with thin white lengthwise stripes.
      twigs: Smooth and olive green, usually ending in two buds.
      habitat: Floodplains, stream banks and rich rocky slopes, often on limestone.
    similar:
      Toxicodendron radicans: Poison ivy has alternate leaves whose leaflets lack fine, even teeth.
      Ptelea trifoliata: Leaves are alternate with a stalkless middle leaflet, and the fruit is flat.
      Acer negundo: Its leaflets have a few large teeth, and its seeds are winged.
