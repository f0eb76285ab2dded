- id: 1980-shooting-at-provincial-office
  year: 1980
  calendar: gregorian
  placeIds: [tour-2009775]
  source:
    dataset: kowiki-article
    reference: 주남마을 버스 총격 사건
  texts:
    ko:
      title: 전남도청 앞 집단 발포
      summary: 오후 1시, 계엄군이 광주 전남도청 앞에 모인 시민들에게 총을 쏘아 수십 명이 숨졌고, 시민들은 무장하기 시작했습니다. 옛 도청 건물은 국립아시아문화전당 곁에 보존되어 있습니다.
    en:
      title: Troops fire on the crowd in Gwangju
      summary: At one in the afternoon, martial law troops fired on citizens gathered before the provincial office in Gwangju, killing dozens, and residents began to arm themselves. The old office building is preserved at the front of the Asia Culture Center.
    ja:
      title: 全羅南道庁前の一斉射撃
      summary: 午後1時、戒厳軍が光州の道庁前に集まった市民に発砲して数十人が亡くなり、市民は武装を始めました。旧道庁の建物は、国立アジア文化殿堂の正面に保存されています。
    zh-Hans:
      title: 军队在全南道厅前向人群开枪
      summary: 下午一时，戒严军向聚集在光州道厅前的市民开枪，造成数十人死亡，市民随后开始武装自卫。旧道厅建筑保存在国立亚洲文化殿堂的前方。
    es:
      title: El ejército dispara a la multitud en Gwangju
      summary: A la una de la tarde, las tropas dispararon contra los ciudadanos reunidos ante la sede provincial de Gwangju y mataron a decenas, y los vecinos empezaron a armarse. El antiguo edificio se conserva delante del Centro de Cultura de Asia.
    pt:
      title: O exército atira na multidão em Gwangju
      summary: À uma da tarde, as tropas da lei marcial atiraram nos cidadãos reunidos diante da sede provincial em Gwangju, matando dezenas, e os moradores começaram a se armar. O antigo prédio é preservado à frente do Centro de Cultura da Ásia.
    vi:
      title: Quân đội bắn vào đám đông ở Gwangju
      summary: Lúc một giờ chiều, quân thiết quân luật bắn vào người dân tụ tập trước trụ sở tỉnh ở Gwangju, làm hàng chục người chết, và dân chúng bắt đầu tự vũ trang. Tòa trụ sở cũ được bảo tồn phía trước Trung tâm Văn hóa Châu Á.
    th:
      title: ทหารยิงฝูงชนในควังจู
      summary: เวลาบ่ายโมง ทหารภายใต้กฎอัยการศึกยิงประชาชนที่ชุมนุมหน้าศาลากลางจังหวัดในควังจู มีผู้เสียชีวิตหลายสิบคน และชาวเมืองเริ่มจับอาวุธ อาคารศาลากลางเดิมได้รับการอนุรักษ์ไว้ด้านหน้าศูนย์วัฒนธรรมเอเชีย
    id:
      title: Tentara menembaki massa di Gwangju
      summary: Pukul satu siang, pasukan darurat militer menembaki warga di depan kantor provinsi di Gwangju, menewaskan puluhan orang, dan penduduk mulai mempersenjatai diri. Gedung lama kantor itu dilestarikan di bagian depan Pusat Kebudayaan Asia.
