species:
  - id: 951
    latin: Sarcobatus vermiculatus
    name: Greasewood
    other_names: [Black greasewood, Chico]
    states: AZ CA CO ID MT ND NE NM NV OR SD TX UT WA WY
    frequency: common
    caution:
      animals: The leaves hold oxalate salts that are poisonous and have killed sheep and cattle.
    plant: {habit: shrub, form: bushy, height_ft: [3, 10], spread: 1.2, thorns: always}
    leaf: {type: [simple, heath], arrangement: [alternate, opposite], persistence: deciduous, length_in: [0.5, 1.5], outline: linear, ratio: 11, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0, color: light, underside: green, autumn: yellow, details: fleshy}
    flower: {color: [yellow-green, green, pink], type: catkin, size_in: 0.8, posture: erect}
    fruit: {type: wafer, also: dry, color: [tan, green, red, red-brown], size_in: 0.4, ratio: 1, cluster: axil}
    bark: {color: gray, twig: white}
    account:
      look_for: A bright green, spiny shrub of alkali flats, with fleshy, wormlike leaves on whitish twigs.
      description: Greasewood stands out as a band of fresh green in a gray landscape. Its roots reach far down to groundwater, so it stays lush through the driest summer. Salt from the fallen leaves builds up beneath each bush and keeps many other plants away.
      size: Usually 3 to 7 ft tall, up to 10 ft on moist ground.
      leaves: Succulent, stalkless and ½ to 1½ in long, nearly round in cross section. They are alternate, or paired low on a shoot, and drop after frost.
      flowers: Male flowers form upright, conelike spikes up to about 1 in long at the twig tips from May to August. Females hide at the leaf bases below.
      fruit: A small top-shaped body circled by a papery, wavy skirt nearly ½ in across, green or reddish before drying tan or red-brown.
      bark: Gray, darkening and cracking on old stems.
      twigs: Stiff and pale, with side branches that stand at right angles and end in spines.
      habitat: Salty valley bottoms, dry lake margins and stream terraces, often in pure stands.
    similar:
      Atriplex canescens: Spineless, with flat gray leaves and four-winged fruit.
      Allenrolfea occidentalis: The twigs themselves are fleshy and beaded, with no obvious leaves.
      Lycium andersonii: Has shorter, club-shaped leaves and red berries.
