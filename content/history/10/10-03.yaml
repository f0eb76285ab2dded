- id: 1949-national-foundation-day
  year: 1949
  calendar: gregorian
  placeIds: [tour-127802]
  source:
    dataset: web
    reference: https://wowtv.co.kr/NewsCenter/News/Read?articleId=A201509170015
  texts:
    ko:
      title: 양력으로 맞은 첫 개천절
      summary: 이틀 전 공포된 법에 따라, 음력으로 지내던 개천절을 처음으로 양력 10월 3일에 기렸습니다. 단군이 하늘에 제사를 올렸다는 강화 참성단에서는 해마다 이날 제례가 열립니다.
    en:
      title: National Foundation Day is fixed on October 3
      summary: Under a law issued two days earlier, the holiday honouring Dangun's legendary founding of Korea moved from the lunar to the solar calendar. Rites are held each year at Chamseongdan, the mountaintop altar linked to him.
    ja:
      title: 開天節が新暦の10月3日に
      summary: 二日前に公布された法律により、檀君の建国神話を記念する日が旧暦から新暦に移されました。檀君ゆかりの山頂の祭壇、塹星壇では毎年祭礼が行われます。
    zh-Hans:
      title: 开天节定于公历10月3日
      summary: 依照两天前颁布的法律，纪念檀君建国传说的节日由农历改为公历。与檀君有关的山顶祭坛堑星坛每年这天都举行祭礼。
    es:
      title: El Día de la Fundación queda en el 3 de octubre
      summary: Por una ley de dos días antes, la fiesta de la fundación legendaria de Corea por Dangun pasó del calendario lunar al solar. Cada año hay ritos en Chamseongdan, el altar vinculado a él en la cima de un monte.
    pt:
      title: O Dia da Fundação é fixado em 3 de outubro
      summary: Por lei de dois dias antes, a festa da fundação lendária da Coreia por Dangun passou do calendário lunar ao solar. Todo ano há ritos em Chamseongdan, o altar ligado a ele no alto de um monte.
    vi:
      title: Ngày Lập quốc chuyển sang dương lịch
      summary: Theo đạo luật ban hành hai ngày trước, lễ kỷ niệm Dangun dựng nước theo truyền thuyết chuyển từ âm lịch sang dương lịch. Hằng năm, lễ tế diễn ra tại Chamseongdan, đàn tế trên đỉnh núi gắn với ông.
    th:
      title: กำหนดวันสถาปนาชาติเป็น 3 ตุลาคม
      summary: ตามกฎหมายที่ออกสองวันก่อน วันรำลึกตำนานทันกุนสร้างชาติย้ายจากปฏิทินจันทรคติมาเป็นสุริยคติ ทุกปีมีพิธีที่ชัมซองดัน แท่นบูชาบนยอดเขาที่เกี่ยวข้องกับทันกุน
    id:
      title: Hari Pendirian Bangsa ditetapkan 3 Oktober
      summary: Berdasarkan undang-undang dua hari sebelumnya, peringatan legenda Dangun mendirikan Korea beralih dari kalender lunar ke Masehi. Upacara digelar tiap tahun di Chamseongdan, altar puncak gunung yang dikaitkan dengannya.
