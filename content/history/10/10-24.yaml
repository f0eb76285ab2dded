- id: 1864-gojong-visits-unhyeongung
  year: 1864
  calendar: gregorian
  lunarDate: { year: 1864, month: 9, day: 24 }
  placeIds: [tour-127454]
  source:
    dataset: annals
    reference: wza_10109024_001
  texts:
    ko:
      title: 소년 임금, 옛집을 찾다
      summary: 열두 살의 고종이 왕실의 두 어른을 모시고, 즉위 전까지 살던 운현궁을 찾았습니다. 아버지 흥선대원군의 이 집은 그 무렵 궁궐에 버금가게 커져 정치의 중심이 되었습니다.
    en:
      title: The boy king visits his old home
      summary: Twelve-year-old King Gojong brought two dowager queens to Unhyeongung, where he had lived until his accession. The house of his father, the Daewongun, was being enlarged almost to palace scale as the real centre of power.
    ja:
      title: 少年王が生家を訪ねる
      summary: 十二歳の高宗が二人の大妃とともに、即位まで暮らした雲峴宮を訪れました。父の興宣大院君のこの屋敷は宮殿さながらに拡張され、政治の中心となりました。
    zh-Hans:
      title: 少年国王回访旧居
      summary: 十二岁的高宗陪同两位大妃来到他即位前居住的云岘宫。父亲兴宣大院君的这座宅邸当时扩建得堪比王宫，成为权力中心。
    es:
      title: El rey niño visita su antigua casa
      summary: Gojong, de doce años, fue con dos reinas viudas a Unhyeongung, donde vivió hasta reinar. La casa de su padre, el Daewongun, crecía casi como un palacio y era el verdadero centro del poder.
    pt:
      title: O rei menino visita a antiga casa
      summary: Gojong, de doze anos, foi com duas rainhas viúvas a Unhyeongung, onde vivera até reinar. A casa de seu pai, o Daewongun, crescia quase como um palácio e era o verdadeiro centro do poder.
    vi:
      title: Vua trẻ về thăm nhà cũ
      summary: Vua Gojong mười hai tuổi cùng hai vị thái hậu về Unhyeongung, nơi ông sống trước khi lên ngôi. Phủ của cha ông, Daewongun, được mở rộng gần như cung điện và là trung tâm quyền lực.
    th:
      title: ยุวกษัตริย์เยือนบ้านเดิม
      summary: พระเจ้าโคจงวัยสิบสองเสด็จพร้อมพระพันปีสองพระองค์ไปอุนฮยอนกุงที่เคยประทับก่อนครองราชย์ บ้านของแทวอนกุนผู้เป็นบิดาขยายจนเกือบเท่าวังและเป็นศูนย์อำนาจที่แท้จริง
    id:
      title: Raja belia mengunjungi rumah lamanya
      summary: Gojong yang berusia dua belas tahun bersama dua ibu suri mengunjungi Unhyeongung, rumahnya sebelum bertakhta. Kediaman ayahnya, Daewongun, diperluas hampir seperti istana dan menjadi pusat kekuasaan.
