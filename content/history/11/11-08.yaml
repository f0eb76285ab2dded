- id: 1592-first-siege-of-jinju
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 10, day: 5 }
  placeIds: [tour-126833]
  source:
    dataset: wikidata
    reference: Q14631695
  texts:
    ko:
      title: 진주 대첩
      summary: 김시민이 이끄는 3,800명이 몇 배나 되는 일본군에 맞서 엿새에 걸친 방어전에 들어갔습니다. 성은 지켜 냈으나 그는 총상으로 숨졌고, 진주성 안에 그의 전공비와 동상이 있습니다.
    en:
      title: The first siege of Jinju begins
      summary: Kim Si-min and 3,800 defenders faced a Japanese army several times larger and held out for six days until it withdrew. He died of his wounds, and a stele and statue inside Jinjuseong Fortress commemorate the victory.
    ja:
      title: 第一次晋州城の戦い
      summary: 金時敏率いる3,800人が数倍の日本軍を迎え、六日間の防戦の末に退けました。彼はその傷がもとで亡くなり、晋州城内に戦功碑と銅像があります。
    zh-Hans:
      title: 晋州大捷
      summary: 金时敏率3800人迎战数倍于己的日军，坚守六天后迫使敌军撤退。他因伤去世，晋州城内立有他的战功碑和铜像。
    es:
      title: Comienza el primer sitio de Jinju
      summary: Kim Si-min y 3800 defensores resistieron seis días a un ejército japonés varias veces mayor, que se retiró. Él murió de sus heridas, y una estela y una estatua conmemoran la victoria en la fortaleza Jinjuseong.
    pt:
      title: Começa o primeiro cerco de Jinju
      summary: Kim Si-min e 3.800 defensores resistiram seis dias a um exército japonês várias vezes maior, que recuou. Ele morreu dos ferimentos, e uma estela e uma estátua celebram a vitória na fortaleza Jinjuseong.
    vi:
      title: Trận giữ thành Jinju lần thứ nhất
      summary: Kim Si-min cùng 3.800 người cầm cự sáu ngày, buộc quân Nhật đông gấp nhiều lần phải rút. Ông mất vì vết thương, và trong thành Jinjuseong có bia cùng tượng tưởng niệm chiến thắng của ông.
    th:
      title: ศึกล้อมชินจูครั้งแรก
      summary: คิมชีมินกับกำลัง 3,800 นายต้านทัพญี่ปุ่นที่มากกว่าหลายเท่าอยู่หกวันจนข้าศึกถอย เขาเสียชีวิตจากบาดแผล และในป้อมชินจูซองมีศิลาจารึกกับรูปปั้นรำลึกถึงชัยชนะครั้งนี้
    id:
      title: Pengepungan Jinju pertama dimulai
      summary: Kim Si-min dan 3.800 pembela bertahan enam hari hingga pasukan Jepang yang berlipat jumlahnya mundur. Ia wafat akibat lukanya, dan prasasti serta patung di Benteng Jinjuseong mengenang kemenangan itu.
