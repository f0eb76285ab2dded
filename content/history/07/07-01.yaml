- id: 673-death-of-kim-yu-sin
  year: 673
  calendar: lunar
  placeIds: [tour-126203]
  source:
    dataset: kowiki-article
    reference: 김유신
  texts:
    ko:
      title: 김유신, 세상을 떠나다
      summary: 신라가 백제와 고구려를 꺾는 데 앞장선 김유신 장군이 세상을 떠났습니다. 문무왕은 성대한 장례를 치러 주었고, 경주에 전하는 그의 무덤은 십이지신상이 둘러 지키고 있습니다.
    en:
      title: General Kim Yu-sin dies
      summary: Kim Yu-sin, the commander behind Silla's victories over Baekje and Goguryeo, died in old age. King Munmu gave him a lavish funeral, and carved zodiac guardians ring the Gyeongju tomb attributed to him.
    ja:
      title: 金庾信が死去
      summary: 新羅を百済と高句麗への勝利に導いた将軍、金庾信が高齢で亡くなりました。文武王は盛大な葬儀を営み、慶州に伝わる墓は十二支神像に囲まれています。
    zh-Hans:
      title: 金庾信去世
      summary: 带领新罗战胜百济和高句丽的名将金庾信高龄辞世。文武王为他举行了隆重的葬礼，庆州相传为其墓的坟丘四周环绕着十二生肖石像。
    es:
      title: Muere el general Kim Yu-sin
      summary: Murió anciano Kim Yu-sin, el general artífice de las victorias de Silla sobre Baekje y Goguryeo. El rey Munmu le dio un funeral fastuoso, y guardianes del zodiaco rodean la tumba que se le atribuye en Gyeongju.
    pt:
      title: Morre o general Kim Yu-sin
      summary: Morreu em idade avançada Kim Yu-sin, o general artífice das vitórias de Silla sobre Baekje e Goguryeo. O rei Munmu lhe deu um funeral suntuoso, e guardiões do zodíaco cercam o túmulo atribuído a ele em Gyeongju.
    vi:
      title: Tướng Kim Yu-sin qua đời
      summary: Kim Yu-sin, vị tướng đưa Silla chiến thắng Baekje và Goguryeo, qua đời khi tuổi đã cao. Vua Munmu cử hành tang lễ trọng thể, và tượng mười hai con giáp vây quanh ngôi mộ được cho là của ông ở Gyeongju.
    th:
      title: แม่ทัพคิมยูชินถึงแก่กรรม
      summary: คิมยูชิน แม่ทัพผู้นำชิลลาเอาชนะแพ็กเจและโคกูรยอ ถึงแก่กรรมในวัยชรา พระเจ้ามุนมูจัดงานศพให้อย่างยิ่งใหญ่ และสุสานที่เชื่อว่าเป็นของเขาในคยองจูมีรูปสลักสิบสองนักษัตรล้อมรอบ
    id:
      title: Jenderal Kim Yu-sin wafat
      summary: Kim Yu-sin, panglima di balik kemenangan Silla atas Baekje dan Goguryeo, wafat pada usia lanjut. Raja Munmu memberinya pemakaman megah, dan ukiran dua belas shio mengelilingi makam yang diyakini miliknya di Gyeongju.
