- id: 1907-battle-of-namdaemun
  year: 1907
  calendar: gregorian
  placeIds: [tour-128162]
  source:
    dataset: kowiki-article
    reference: 남대문 전투
  texts:
    ko:
      title: 군대 해산과 남대문 전투
      summary: 일본이 대한제국 군대를 강제로 해산하자 대대장 박승환이 자결했고, 병사들은 다시 총을 들었습니다. 숭례문 일대에서 싸운 이들 가운데 살아남은 여럿은 의병에 합류했습니다.
    en:
      title: Disbanded soldiers fight at Namdaemun
      summary: When Japan forced the Korean army to disband, battalion commander Park Seung-hwan took his own life and his men seized their rifles. They fought Japanese troops around Sungnyemun Gate, and many survivors joined the armed resistance.
    ja:
      title: 軍隊解散と南大門の戦い
      summary: 日本が大韓帝国軍を解散させると、大隊長の朴昇煥が自決し、兵士たちは銃を取りました。崇礼門一帯で日本軍と戦い、生き残った多くが義兵に加わりました。
    zh-Hans:
      title: 军队解散与南大门之战
      summary: 日本强行解散大韩帝国军队，大队长朴昇焕自尽，士兵们重新拿起武器。他们在崇礼门一带与日军交战，许多幸存者加入了义兵。
    es:
      title: Combate en Namdaemun
      summary: Cuando Japón forzó a disolver el ejército coreano, el jefe de batallón Park Seung-hwan se quitó la vida y sus hombres tomaron los fusiles. Lucharon contra los japoneses junto a la puerta Sungnyemun, y muchos supervivientes se unieron a la resistencia armada.
    pt:
      title: Combate em Namdaemun
      summary: Quando o Japão forçou a dissolução do exército coreano, o comandante de batalhão Park Seung-hwan tirou a própria vida e seus homens pegaram os fuzis. Lutaram contra os japoneses junto ao portão Sungnyemun, e muitos sobreviventes aderiram à resistência armada.
    vi:
      title: Trận Namdaemun
      summary: Khi Nhật ép giải tán quân đội Đại Hàn, tiểu đoàn trưởng Park Seung-hwan tuẫn tiết và binh sĩ cầm lại súng. Họ giao chiến với quân Nhật quanh cổng Sungnyemun, nhiều người sống sót gia nhập nghĩa binh.
    th:
      title: การรบที่นัมแดมุน
      summary: เมื่อญี่ปุ่นบังคับยุบกองทัพเกาหลี ผู้บังคับกองพันพักซึงฮวันปลิดชีพตนเองและทหารของเขาจับปืนขึ้นสู้ การรบกับทหารญี่ปุ่นเกิดรอบประตูซุงนเยมุน และผู้รอดชีวิตจำนวนมากเข้าร่วมกองกำลังต่อต้าน
    id:
      title: Pertempuran Namdaemun
      summary: Saat Jepang membubarkan paksa tentara Korea, komandan batalion Park Seung-hwan mengakhiri hidupnya dan anak buahnya mengangkat senjata. Mereka bertempur melawan tentara Jepang di sekitar Gerbang Sungnyemun, dan banyak yang selamat bergabung dengan perlawanan bersenjata.
