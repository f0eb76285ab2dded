- id: 1866-battle-of-jeongjoksanseong
  year: 1866
  calendar: gregorian
  lunarDate: { year: 1866, month: 10, day: 3 }
  placeIds: [tour-125534]
  source:
    dataset: annals
    reference: wza_10310003_003
  texts:
    ko:
      title: 정족산성 전투
      summary: 밤을 틈타 강화도로 건너간 양헌수의 포수들이 전등사를 둘러싼 산성에서 프랑스군을 물리쳤습니다. 프랑스군은 곧 섬을 떠났고, 동문 안쪽에는 그의 승전비가 서 있습니다.
    en:
      title: French troops are repelled on Ganghwa
      summary: Hunters under Yang Heon-su, who had crossed to Ganghwa by night, drove off a French force from the walls around Jeondeungsa Temple. The expedition soon left the island, and his victory stele stands inside the east gate.
    ja:
      title: 鼎足山城の戦い
      summary: 夜陰に乗じて江華島へ渡った梁憲洙の猟師部隊が、伝灯寺を囲む山城でフランス軍を退けました。フランス軍はまもなく島を去り、東門の内側には戦勝碑が立っています。
    zh-Hans:
      title: 鼎足山城之战
      summary: 梁宪洙率猎手趁夜渡海到江华岛，在环绕传灯寺的山城击退法军。法军不久撤离，东门内立有他的胜战碑。
    es:
      title: Rechazan a los franceses en Ganghwa
      summary: Los cazadores de Yang Heon-su, llegados de noche a Ganghwa, repelieron a los franceses desde las murallas del Templo Jeondeungsa. La expedición pronto dejó la isla, y una estela junto a la puerta este recuerda la victoria.
    pt:
      title: Franceses são repelidos em Ganghwa
      summary: Os caçadores de Yang Heon-su, chegados à noite a Ganghwa, repeliram os franceses das muralhas do Templo Jeondeungsa. A expedição logo deixou a ilha, e uma estela junto ao portão leste lembra a vitória.
    vi:
      title: Đẩy lùi quân Pháp ở Ganghwa
      summary: Đội thợ săn của Yang Heon-su vượt biển sang Ganghwa ban đêm rồi đẩy lùi quân Pháp từ vòng thành quanh Chùa Jeondeungsa. Quân Pháp sớm rời đảo, và bia chiến thắng đứng phía trong cổng đông.
    th:
      title: ขับไล่ทหารฝรั่งเศสที่คังฮวา
      summary: พรานปืนของยังฮอนซูซึ่งข้ามมาเกาะคังฮวาในเวลากลางคืนขับไล่ทหารฝรั่งเศสจากกำแพงรอบวัดชอนดึงซา ไม่นานฝรั่งเศสก็ออกจากเกาะ และศิลาจารึกชัยชนะตั้งอยู่ในประตูตะวันออก
    id:
      title: Pasukan Prancis dihalau di Ganghwa
      summary: Para pemburu pimpinan Yang Heon-su, yang menyeberang ke Ganghwa pada malam hari, menghalau Prancis dari tembok sekeliling Kuil Jeondeungsa. Prancis segera meninggalkan pulau, dan prasasti kemenangan berdiri di sisi dalam gerbang timur.
