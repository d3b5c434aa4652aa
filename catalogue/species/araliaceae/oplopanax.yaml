species:
  - id: 51
    latin: Oplopanax horridus
    name: Devil's club
    synonyms: [Echinopanax horridus, Fatsia horrida]
    states: ID MI MT OR WA
    frequency: common
    caution:
      touch: Brittle spines on the stems and leaves break off in the skin and cause painful, festering wounds.
      poison: The berries are considered poisonous to people.
    plant: {habit: shrub, form: open, height_ft: [3, 12], spread: 1.2, stems: 5, thorns: always, details: crooked}
    leaf: {type: palmate-lobed, arrangement: alternate, persistence: deciduous, length_in: [6, 15], outline: round, ratio: 0.95, margin: [double, toothed], base: heart, veins: palmate, stalk: 0.8, lobes: [5, 13], lobe_tip: pointed, sinus: 0.35, color: green, underside: [green, hairy], autumn: yellow, scent: faint, details: spiny-stalk}
    flower: {color: [white, yellow-green], type: star, size_in: 0.22, cluster: raceme, petals: 5, posture: erect}
    fruit: {type: berry, color: red, size_in: 0.25, cluster: panicle, posture: erect}
    bark: {color: tan, twig: tan, details: thorns}
    account:
      look_for: Huge maplelike leaves held flat atop crooked canes that bristle with yellow spines.
      description: Its stems sprawl, root and turn upward again, making thickets that stop cross-country travel in northwestern forests. An outlying population grows on Isle Royale in Lake Superior.
      size: Canes stand 3 to 12 ft tall and are about 1 in thick.
      leaves: Alternate, 6 to 15 in across, with 5 to 7 jagged lobes, sometimes as many as 13. Spines line the stalk and the veins, especially on the downy underside.
      flowers: Small and greenish white, in a narrow upright cluster 4 to 10 in long from May to July.
      fruit: Shiny, scarlet, slightly flattened and ¼ in long, in a showy spire that draws bears in late summer.
      bark: Pale tan to gray, almost hidden by needles.
      twigs: The pithy stems rarely branch, and each ends in one large bud.
      habitat: Seeps, stream sides and avalanche tracks in moist cedar and hemlock forest.
    similar:
      Rubus parviflorus: Has smaller, velvety leaves and no spines at all.
      Ribes bracteosum: Its unarmed stems carry musky leaves and long strings of blue-gray berries.
