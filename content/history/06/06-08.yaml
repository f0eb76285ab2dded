- id: 1422-taejong-dies
  year: 1422
  calendar: gregorian
  lunarDate: { year: 1422, month: 5, day: 10 }
  placeIds: [tour-126510, tour-127642]
  source:
    dataset: annals
    reference: wda_10405010_001
  texts:
    ko:
      title: 태종 승하
      summary: 형제와 정적을 제거하고 왕권을 다진 뒤 아들 세종에게 왕위를 물려준 태종이 세상을 떠났습니다. 창덕궁은 그가 1405년에 지은 궁이며, 그의 신주는 종묘 정전의 둘째 칸에 모셔져 있습니다.
    en:
      title: King Taejong dies
      summary: Taejong, who had removed brothers and rivals to build a strong monarchy and then handed the throne to his son Sejong, died. He founded Changdeokgung Palace in 1405, and his spirit tablet occupies the second chamber of Jongmyo's main hall.
    ja:
      title: 太宗が死去
      summary: 兄弟や政敵を退けて王権を固め、息子の世宗に位を譲った太宗が亡くなりました。昌徳宮は太宗が1405年に建てた宮殿で、その位牌は宗廟正殿の第二室にまつられています。
    zh-Hans:
      title: 太宗去世
      summary: 铲除兄弟和政敌、巩固王权后传位给儿子世宗的太宗去世。昌德宫由他在1405年创建，他的神位供奉在宗庙正殿第二室。
    es:
      title: Muere el rey Taejong
      summary: Murió Taejong, que eliminó a hermanos y rivales para forjar una monarquía fuerte y luego cedió el trono a su hijo Sejong. Fundó el Palacio Changdeokgung en 1405, y su tablilla ocupa la segunda cámara de la sala principal de Jongmyo.
    pt:
      title: Morre o rei Taejong
      summary: Morreu Taejong, que eliminou irmãos e rivais para criar uma monarquia forte e depois cedeu o trono ao filho Sejong. Ele fundou o Palácio Changdeokgung em 1405, e sua tabuleta ocupa a segunda câmara do salão principal de Jongmyo.
    vi:
      title: Vua Taejong băng hà
      summary: Taejong, người loại bỏ anh em và đối thủ để củng cố vương quyền rồi nhường ngôi cho con là Sejong, qua đời. Ông dựng Cung điện Changdeokgung năm 1405, và bài vị ông đặt ở gian thứ hai trong chính điện Jongmyo.
    th:
      title: พระเจ้าแทจงสวรรคต
      summary: พระเจ้าแทจง ผู้กำจัดพี่น้องและคู่แข่งเพื่อสร้างพระราชอำนาจก่อนสละบัลลังก์ให้พระเจ้าเซจงผู้เป็นโอรส สวรรคต พระองค์สร้างพระราชวังชางด็อกกุงใน ค.ศ. 1405 และป้ายวิญญาณอยู่ในห้องที่สองของหอหลักศาลเจ้าชงมโย
    id:
      title: Raja Taejong mangkat
      summary: Taejong, yang menyingkirkan saudara dan pesaing demi monarki yang kuat lalu menyerahkan takhta kepada putranya, Sejong, mangkat. Ia mendirikan Istana Changdeokgung pada 1405, dan papan arwahnya menempati bilik kedua balai utama Jongmyo.
