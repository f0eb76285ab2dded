- id: 1457-death-of-king-danjong
  year: 1457
  calendar: gregorian
  lunarDate: { year: 1457, month: 10, day: 21 }
  placeIds: [tour-125794, tour-125785]
  source:
    dataset: annals
    reference: wga_10310021_002
  texts:
    ko:
      title: 단종, 영월에서 숨지다
      summary: 숙부에게 왕위를 빼앗기고 청령포에 유배되었던 단종이 열여섯에 숨졌는데, 실록은 자결로, 후대의 기록은 타살로 전합니다. 고을 아전이 몰래 묻은 자리가 지금의 장릉입니다.
    en:
      title: The deposed boy king Danjong dies
      summary: Dethroned by his uncle and exiled to Cheongnyeongpo, Danjong died at sixteen, by suicide according to the Annals and by execution according to later accounts. A local clerk secretly buried him where Jangneung now stands.
    ja:
      title: 端宗、寧越で死去
      summary: 叔父に王位を奪われ清泠浦に流された端宗が十六歳で亡くなり、実録は自害、後の記録は殺害と伝えます。地元の役人がひそかに葬った場所が、今の荘陵です。
    zh-Hans:
      title: 端宗死于宁越
      summary: 被叔父夺位、流放清泠浦的端宗十六岁去世，实录称是自尽，后世记载则说是被杀。当地小吏暗中掩埋他的地方，就是今天的庄陵。
    es:
      title: Muere el depuesto rey Danjong
      summary: 'Destronado por su tío y desterrado a Cheongnyeongpo, Danjong murió a los dieciséis años: se suicidó según los Anales y fue ejecutado según relatos posteriores. Un funcionario local lo enterró en secreto donde hoy está Jangneung.'
    pt:
      title: Morre o rei deposto Danjong
      summary: Destronado pelo tio e exilado em Cheongnyeongpo, Danjong morreu aos dezesseis anos, por suicídio segundo os Anais e executado segundo relatos posteriores. Um funcionário local o sepultou em segredo onde hoje fica Jangneung.
    vi:
      title: Phế vương Danjong qua đời
      summary: Bị chú cướp ngôi và đày tới Cheongnyeongpo, Danjong mất năm mười sáu tuổi, Thực lục chép là tự vẫn còn đời sau nói bị giết. Một viên lại lén chôn ông ở nơi nay là Jangneung.
    th:
      title: พระเจ้าทันจงสวรรคต
      summary: พระเจ้าทันจงซึ่งถูกอาชิงบัลลังก์และเนรเทศไปชองนยองโพสวรรคตในวัยสิบหก พงศาวดารว่าปลงพระชนม์เอง แต่บันทึกยุคหลังว่าถูกสังหาร เสมียนท้องถิ่นแอบฝังพระศพตรงที่เป็นสุสานชังนึง
    id:
      title: Raja belia Danjong wafat
      summary: Digulingkan pamannya dan dibuang ke Cheongnyeongpo, Danjong wafat pada usia enam belas, bunuh diri menurut Babad dan dieksekusi menurut catatan kemudian. Seorang pegawai diam-diam menguburnya di lokasi Jangneung kini.
