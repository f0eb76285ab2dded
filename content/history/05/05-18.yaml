- id: 1980-gwangju-uprising-begins
  year: 1980
  calendar: gregorian
  placeIds: [tour-126425, tour-2009775]
  source:
    dataset: wikidata
    reference: Q174990
  texts:
    ko:
      title: '5·18 민주화 운동'
      summary: 계엄 확대에 항의하는 광주의 학생들을 공수부대가 폭력으로 진압하자 시민들이 함께 일어나 열흘 동안 맞섰습니다. 한국 민주화의 밑거름이 된 희생자들은 국립5·18민주묘지에 잠들어 있습니다.
    en:
      title: The Gwangju Democratization Movement begins
      summary: When paratroopers violently attacked students protesting against martial law in Gwangju, citizens rose up with them and resisted for ten days. Those who were killed, whose memory drove Korea's later democratisation, rest in the May 18 National Cemetery.
    ja:
      title: 光州民主化運動が始まる
      summary: 戒厳令の拡大に抗議する光州の学生を空挺部隊が暴力で弾圧すると、市民がともに立ち上がり、10日間抵抗しました。のちの民主化の礎となった犠牲者は、国立5・18民主墓地に眠っています。
    zh-Hans:
      title: 光州民主化运动爆发
      summary: 空降部队暴力镇压光州抗议戒严的学生，市民随之奋起，抵抗了十天。遇难者安息在国立五一八民主墓地，他们的牺牲推动了韩国日后的民主化。
    es:
      title: Comienza el levantamiento de Gwangju
      summary: Cuando los paracaidistas atacaron con violencia a los estudiantes que protestaban contra la ley marcial en Gwangju, los ciudadanos se alzaron y resistieron diez días. Los muertos, cuyo recuerdo impulsó la democratización, descansan en el Cementerio Nacional del 18 de Mayo.
    pt:
      title: Começa o levante de Gwangju
      summary: Quando paraquedistas atacaram com violência estudantes que protestavam contra a lei marcial em Gwangju, os cidadãos se ergueram e resistiram por dez dias. Os mortos, cuja memória impulsionou a democratização, repousam no Cemitério Nacional 18 de Maio.
    vi:
      title: Phong trào Dân chủ Gwangju bùng nổ
      summary: Khi lính dù dùng bạo lực đàn áp sinh viên phản đối thiết quân luật ở Gwangju, người dân cùng đứng lên và kháng cự suốt mười ngày. Những người thiệt mạng, nguồn động lực cho dân chủ hóa sau này, yên nghỉ tại Nghĩa trang Quốc gia 18 tháng 5.
    th:
      title: ขบวนการประชาธิปไตยควังจูเริ่มขึ้น
      summary: เมื่อทหารพลร่มทำร้ายนักศึกษาที่ประท้วงกฎอัยการศึกในควังจูอย่างรุนแรง ประชาชนก็ลุกขึ้นร่วมต่อต้านนานสิบวัน ผู้เสียชีวิตซึ่งเป็นแรงผลักดันประชาธิปไตยในเวลาต่อมาพักอยู่ที่สุสานแห่งชาติ 18 พฤษภาคม
    id:
      title: Gerakan Demokratisasi Gwangju dimulai
      summary: Ketika pasukan payung menindak dengan kekerasan mahasiswa yang memprotes darurat militer di Gwangju, warga ikut bangkit dan melawan selama sepuluh hari. Para korban, yang kenangannya mendorong demokratisasi Korea, dimakamkan di Taman Makam Nasional 18 Mei.
