- id: 1408-king-taejo-buried
  year: 1408
  calendar: gregorian
  lunarDate: { year: 1408, month: 9, day: 9 }
  placeIds: [tour-125545]
  source:
    dataset: annals
    reference: wca_10809009_001
  texts:
    ko:
      title: 태조, 건원릉에 묻히다
      summary: 조선을 세운 태조가 동구릉의 첫 능인 건원릉에 묻혔습니다. 봉분에는 잔디 대신 억새가 자라는데, 고향 함흥을 그리워한 그를 위해 옮겨 심은 것이라고 전합니다.
    en:
      title: Joseon's founder is buried
      summary: King Taejo was laid to rest at Geonwolleung, the first of the nine tombs of Donggureung. Instead of turf, his mound is covered in tall silver grass, said to have been brought from his northern home, Hamheung.
    ja:
      title: 太祖、健元陵に葬られる
      summary: 朝鮮を建てた太祖が、東九陵で最初の陵となる健元陵に葬られました。墳丘は芝ではなくススキに覆われ、北方にある故郷の咸興から移したものと伝わります。
    zh-Hans:
      title: 太祖葬入健元陵
      summary: 朝鲜开国君主太祖葬入东九陵的第一座陵墓健元陵。坟丘上长的不是草皮而是芒草，据说移自他在北方的故乡咸兴。
    es:
      title: Entierro del fundador de Joseon
      summary: El rey Taejo fue sepultado en Geonwolleung, la primera de las nueve tumbas de Donggureung. En vez de césped, cubre su túmulo una hierba alta y plateada traída, según se dice, de su tierra norteña, Hamheung.
    pt:
      title: O fundador de Joseon é sepultado
      summary: O rei Taejo foi sepultado em Geonwolleung, o primeiro dos nove túmulos de Donggureung. Em vez de grama, cobre o monte um capim alto e prateado trazido, segundo se conta, de sua terra no norte, Hamheung.
    vi:
      title: An táng vua khai quốc Joseon
      summary: Vua Taejo được an táng ở Geonwolleung, lăng đầu tiên trong chín lăng của Donggureung. Mộ ông phủ cỏ lau thay cho cỏ thường, tương truyền mang từ quê nhà Hamheung ở miền bắc.
    th:
      title: ฝังพระศพปฐมกษัตริย์โชซอน
      summary: พระศพพระเจ้าแทโจฝังที่คอนวอลลึง สุสานแรกในเก้าแห่งของทงกูรึง เนินสุสานปกคลุมด้วยหญ้าดอกสีเงินแทนหญ้าสนาม เล่ากันว่านำมาจากฮัมฮึงบ้านเกิดทางเหนือ
    id:
      title: Pendiri Joseon dimakamkan
      summary: Raja Taejo dimakamkan di Geonwolleung, makam pertama dari sembilan makam di Donggureung. Gundukannya ditumbuhi ilalang perak, bukan rumput biasa, yang konon dibawa dari kampungnya di utara, Hamheung.
