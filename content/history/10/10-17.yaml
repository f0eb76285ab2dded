- id: 1972-october-yushin
  year: 1972
  calendar: gregorian
  placeIds: [tour-1849416]
  source:
    dataset: kowiki-day-page
    reference: '10-17'
  texts:
    ko:
      title: '10월 유신 선포'
      summary: 박정희 대통령이 비상계엄을 선포하고 국회를 해산해, 연임 제한 없는 집권의 길을 열었습니다. 대한민국역사박물관은 칠 년 동안 이어진 유신 체제와 그에 맞선 민주화 운동을 다룹니다.
    en:
      title: The October Yushin declaration
      summary: President Park Chung-hee declared martial law and dissolved the National Assembly, clearing the way to rule without term limits. The National Museum of Korean Contemporary History covers the seven years that followed and the movement against them.
    ja:
      title: 十月維新の宣言
      summary: 朴正熙大統領が非常戒厳を宣言して国会を解散し、再選制限のない統治への道を開きました。大韓民国歴史博物館は、七年続いたこの体制と民主化運動を扱っています。
    zh-Hans:
      title: 十月维新
      summary: 朴正熙总统宣布戒严并解散国会，为不受连任限制的统治铺平道路。大韩民国历史博物馆介绍了此后七年的维新体制和民主化运动。
    es:
      title: La declaración Yushin de octubre
      summary: El presidente Park Chung-hee impuso la ley marcial y disolvió la Asamblea Nacional para gobernar sin límite de mandatos. El Museo Nacional de Historia Contemporánea trata los siete años siguientes y la oposición democrática.
    pt:
      title: A declaração Yushin de outubro
      summary: O presidente Park Chung-hee impôs a lei marcial e dissolveu a Assembleia Nacional para governar sem limite de mandatos. O Museu Nacional de História Contemporânea aborda os sete anos seguintes e a oposição democrática.
    vi:
      title: Tuyên bố Duy tân tháng Mười
      summary: Tổng thống Park Chung-hee thiết quân luật và giải tán Quốc hội, mở đường cầm quyền không giới hạn nhiệm kỳ. Bảo tàng Lịch sử Đương đại giới thiệu bảy năm sau đó cùng phong trào dân chủ.
    th:
      title: ประกาศระบอบยูชิน
      summary: ประธานาธิบดีพักจองฮีประกาศกฎอัยการศึกและยุบสภา เปิดทางสู่การครองอำนาจไม่จำกัดวาระ พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยเล่าถึงเจ็ดปีต่อมาและขบวนการประชาธิปไตย
    id:
      title: Maklumat Yushin Oktober
      summary: Presiden Park Chung-hee memberlakukan darurat militer dan membubarkan parlemen demi berkuasa tanpa batas periode. Museum Nasional Sejarah Kontemporer mengulas tujuh tahun sesudahnya dan gerakan demokrasi.
