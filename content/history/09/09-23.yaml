- id: 1592-second-battle-of-geumsan
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 8, day: 18 }
  placeIds: [tour-125957]
  source:
    dataset: kowiki-day-page
    reference: '09-23'
  texts:
    ko:
      title: 금산 전투와 칠백 의사
      summary: 조헌의 의병과 영규의 승병이 금산에서 훨씬 많은 일본군과 싸우다 전멸했습니다. 나흘 뒤 제자들이 칠백 명의 유해를 거두어 만든 무덤이 칠백의총입니다.
    en:
      title: Seven hundred volunteers fall at Geumsan
      summary: Jo Heon's militia and the monk soldiers of Yeonggyu attacked a far larger Japanese force at Geumsan and were wiped out. Four days later Jo's students buried seven hundred of the dead under a single mound.
    ja:
      title: 錦山の戦いと七百義士
      summary: 趙憲の義兵と霊圭の僧兵が、錦山ではるかに多い日本軍と戦って全滅しました。四日後に弟子たちが七百人の遺骸を葬った墓が、七百義塚です。
    zh-Hans:
      title: 七百义士战死锦山
      summary: 赵宪的义兵与灵圭的僧兵在锦山迎战数量远胜于己的日军，全军覆没。四天后，弟子们把七百人的遗骸合葬，这就是七百义冢。
    es:
      title: Setecientos voluntarios caen en Geumsan
      summary: La milicia de Jo Heon y los monjes guerreros de Yeonggyu atacaron en Geumsan a una fuerza japonesa muy superior y fueron aniquilados. Cuatro días después, los discípulos de Jo enterraron a setecientos caídos bajo un solo túmulo.
    pt:
      title: Setecentos voluntários tombam em Geumsan
      summary: A milícia de Jo Heon e os monges guerreiros de Yeonggyu atacaram uma força japonesa muito maior em Geumsan e foram aniquilados. Quatro dias depois, discípulos de Jo sepultaram setecentos mortos sob um único monte.
    vi:
      title: Bảy trăm nghĩa sĩ ngã xuống ở Geumsan
      summary: Nghĩa binh của Jo Heon và tăng binh của Yeonggyu đánh quân Nhật đông hơn hẳn ở Geumsan và hy sinh toàn bộ. Bốn ngày sau, học trò ông chôn bảy trăm người trong một nấm mộ.
    th:
      title: อาสาเจ็ดร้อยคนสิ้นชีพที่คึมซัน
      summary: กองอาสาของโชฮอนและทหารพระของพระยองกยูเข้าตีทัพญี่ปุ่นที่ใหญ่กว่ามากที่คึมซันและเสียชีวิตทั้งหมด สี่วันต่อมาศิษย์ของโชฮอนฝังร่างเจ็ดร้อยคนไว้ใต้เนินเดียว
    id:
      title: Tujuh ratus sukarelawan gugur di Geumsan
      summary: Milisi Jo Heon dan prajurit biksu Yeonggyu menyerang pasukan Jepang yang jauh lebih besar di Geumsan dan gugur semuanya. Empat hari kemudian, murid Jo memakamkan tujuh ratus orang dalam satu gundukan.
