- id: 1904-deoksugung-fire
  year: 1904
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: wza_14104014_001
  texts:
    ko:
      title: 경운궁 대화재
      summary: 밤에 함녕전에서 시작된 불이 바람을 타고 번져 오늘날의 덕수궁인 경운궁의 중심 전각 대부분을 태웠습니다. 본래 2층 지붕이던 정전 중화전은 이 불 뒤에 지금의 단층으로 다시 지어졌습니다.
    en:
      title: Fire destroys the imperial palace
      summary: A night fire that began in the emperor's sleeping quarters burned most of the central halls of the palace now called Deoksugung. Junghwajeon, the throne hall, originally had a two-tiered roof and was rebuilt with the single one you see today.
    ja:
      title: 慶運宮の大火
      summary: 夜に皇帝の寝殿から出た火が、現在の徳寿宮の中心部の建物をほとんど焼きました。正殿の中和殿はもともと二重の屋根でしたが、この火事のあと現在の一重の姿で再建されました。
    zh-Hans:
      title: 庆运宫大火
      summary: 夜间从皇帝寝殿燃起的大火，烧毁了今德寿宫中心区域的大部分殿阁。正殿中和殿原为重檐，火灾后改建成如今的单檐样式。
    es:
      title: Un incendio destruye el palacio imperial
      summary: Un incendio nocturno iniciado en los aposentos del emperador quemó casi todas las salas centrales del actual Deoksugung. Junghwajeon, el salón del trono, tenía un tejado doble y se reconstruyó con el sencillo que se ve hoy.
    pt:
      title: Um incêndio destrói o palácio imperial
      summary: Um incêndio noturno iniciado nos aposentos do imperador queimou quase todos os salões centrais do atual Deoksugung. Junghwajeon, a sala do trono, tinha telhado duplo e foi refeita com o telhado simples que se vê hoje.
    vi:
      title: Hỏa hoạn thiêu hoàng cung
      summary: Ngọn lửa bùng lên trong đêm từ tẩm điện của hoàng đế thiêu hầu hết các điện chính của Deoksugung ngày nay. Chính điện Junghwajeon vốn có hai tầng mái, sau đó được dựng lại với một tầng mái như hiện giờ.
    th:
      title: ไฟไหม้พระราชวังหลวง
      summary: ไฟที่ลุกจากตำหนักบรรทมของจักรพรรดิในยามค่ำเผาอาคารส่วนกลางของท็อกซูกุงในปัจจุบันเกือบหมด ท้องพระโรงชุงฮวาจอนเดิมมีหลังคาสองชั้น และสร้างใหม่เป็นชั้นเดียวอย่างที่เห็นทุกวันนี้
    id:
      title: Api memusnahkan istana kekaisaran
      summary: Kebakaran malam yang bermula di peraduan kaisar menghanguskan sebagian besar balai utama istana yang kini bernama Deoksugung. Balairung Junghwajeon semula beratap dua tingkat dan dibangun ulang dengan satu atap seperti sekarang.
