- id: 1907-sunjong-enthroned
  year: 1907
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: wzb_10008027_001
  texts:
    ko:
      title: 마지막 황제 순종의 즉위식
      summary: 아버지 고종이 강제로 물러난 뒤 순종이 대한제국의 두 번째이자 마지막 황제로 즉위식을 올렸습니다. 식이 열린 덕수궁의 서양식 건물 돈덕전은 헐렸다가 2023년에 다시 문을 열었습니다.
    en:
      title: The last emperor is enthroned
      summary: After his father's forced abdication, Sunjong was installed as the second and last ruler of the Korean Empire. The ceremony took place in Dondeokjeon, a Western-style hall at Deoksugung Palace that reopened after reconstruction in 2023.
    ja:
      title: 最後の皇帝、純宗の即位式
      summary: 父が退位させられた後、純宗が大韓帝国の第二代にして最後の皇帝として即位式を挙げました。会場となった徳寿宮の洋館、惇徳殿は再建され、2023年に公開されました。
    zh-Hans:
      title: 末代皇帝纯宗登基
      summary: 父亲被迫退位后，纯宗举行大典，成为大韩帝国第二位也是最后一位皇帝。举行仪式的德寿宫西式建筑惇德殿经重建，于2023年开放。
    es:
      title: Entronización del último emperador
      summary: Tras la abdicación forzada de su padre, Sunjong fue investido segundo y último emperador de Corea. La ceremonia se celebró en Dondeokjeon, edificio de estilo occidental del Palacio Deoksugung, reconstruido y reabierto en 2023.
    pt:
      title: O último imperador é entronizado
      summary: Após a abdicação forçada do pai, Sunjong tornou-se o segundo e último imperador da Coreia. A cerimônia ocorreu em Dondeokjeon, edifício de estilo ocidental do Palácio Deoksugung, reconstruído e reaberto em 2023.
    vi:
      title: Hoàng đế cuối cùng đăng quang
      summary: Sau khi cha bị ép thoái vị, Sunjong trở thành hoàng đế thứ hai và cuối cùng của Đại Hàn. Lễ diễn ra ở Dondeokjeon, tòa nhà kiểu Tây trong Cung điện Deoksugung, được dựng lại và mở cửa năm 2023.
    th:
      title: จักรพรรดิองค์สุดท้ายขึ้นครองราชย์
      summary: หลังพระบิดาถูกบังคับสละราชย์ ซุนจงขึ้นเป็นจักรพรรดิองค์ที่สองและองค์สุดท้ายของเกาหลี พิธีจัดที่ทนด็อกจอน อาคารแบบตะวันตกในพระราชวังท็อกซูกุงซึ่งสร้างใหม่และเปิดใน ค.ศ. 2023
    id:
      title: Kaisar terakhir dinobatkan
      summary: Setelah ayahnya dipaksa turun, Sunjong dinobatkan sebagai kaisar Korea kedua dan terakhir. Upacara berlangsung di Dondeokjeon, gedung bergaya Barat di Istana Deoksugung yang dibangun ulang dan dibuka pada 2023.
