- id: 2000-june-fifteenth-declaration
  year: 2000
  calendar: gregorian
  placeIds: [tour-1994953]
  source:
    dataset: kowiki-article
    reference: '6·15 남북 공동선언'
  texts:
    ko:
      title: '6·15 남북 공동 선언'
      summary: 분단 뒤 처음 만난 남북의 정상 김대중과 김정일이 평양에서 이산가족 상봉과 경제 협력을 약속하는 공동 선언을 발표했습니다. 김대중은 그해 노벨 평화상을 받았고, 목포의 기념관이 그 과정을 전합니다.
    en:
      title: The June 15 Joint Declaration
      summary: At the first inter-Korean summit, in Pyongyang, Kim Dae-jung and Kim Jong-il issued a declaration promising family reunions and economic cooperation. Kim Dae-jung received that year's Nobel Peace Prize, a story told at his memorial hall in Mokpo.
    ja:
      title: '6・15南北共同宣言'
      summary: 平壌での初の南北首脳会談で、金大中と金正日が離散家族の再会と経済協力を約束する共同宣言を発表しました。金大中はこの年ノーベル平和賞を受賞し、木浦の記念館がその歩みを伝えています。
    zh-Hans:
      title: 六一五南北共同宣言
      summary: 在平壤举行的首次南北首脑会谈上，金大中与金正日发表共同宣言，承诺安排离散家属团聚并开展经济合作。金大中于当年获得诺贝尔和平奖，木浦的纪念馆讲述着这段历程。
    es:
      title: La Declaración Conjunta del 15 de Junio
      summary: En la primera cumbre intercoreana, en Pionyang, Kim Dae-jung y Kim Jong-il prometieron en una declaración reencuentros familiares y cooperación económica. Kim Dae-jung recibió ese año el Nobel de la Paz, como cuenta su memorial en Mokpo.
    pt:
      title: A Declaração Conjunta de 15 de Junho
      summary: Na primeira cúpula intercoreana, em Pyongyang, Kim Dae-jung e Kim Jong-il prometeram numa declaração reencontros de famílias e cooperação econômica. Kim Dae-jung recebeu o Nobel da Paz naquele ano, como conta seu memorial em Mokpo.
    vi:
      title: Tuyên bố chung ngày 15 tháng 6
      summary: Tại hội nghị thượng đỉnh liên Triều đầu tiên ở Bình Nhưỡng, Kim Dae-jung và Kim Jong-il ra tuyên bố cam kết đoàn tụ gia đình ly tán và hợp tác kinh tế. Kim Dae-jung nhận giải Nobel Hòa bình năm đó, câu chuyện được kể tại nhà kỷ niệm ở Mokpo.
    th:
      title: ปฏิญญาร่วม 15 มิถุนายน
      summary: ในการประชุมสุดยอดสองเกาหลีครั้งแรกที่เปียงยาง คิมแดจุงและคิมจองอิลออกปฏิญญาว่าจะจัดการพบญาติที่พลัดพรากและร่วมมือทางเศรษฐกิจ คิมแดจุงได้รางวัลโนเบลสันติภาพปีนั้น และหออนุสรณ์ที่มกโพเล่าเรื่องนี้ไว้
    id:
      title: Deklarasi Bersama 15 Juni
      summary: Dalam pertemuan puncak antar-Korea pertama di Pyongyang, Kim Dae-jung dan Kim Jong-il mengeluarkan deklarasi yang menjanjikan reuni keluarga dan kerja sama ekonomi. Kim Dae-jung meraih Nobel Perdamaian tahun itu, dan kisahnya dituturkan di balai peringatannya di Mokpo.
