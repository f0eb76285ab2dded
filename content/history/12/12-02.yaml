- id: 774-death-of-kim-dae-seong
  year: 774
  calendar: lunar
  placeIds: [tour-126166, tour-126216]
  source:
    dataset: khs
    reference: '1123717440000'
  texts:
    ko:
      title: 불국사를 세운 김대성, 세상을 떠나다
      summary: '751년부터 불국사를 짓던 신라의 재상 김대성이 완공을 보지 못하고 숨져, 나라가 공사를 마무리했습니다. 그는 현생의 부모를 위해 불국사를, 전생의 부모를 위해 석굴암을 세웠다고 전합니다.'
    en:
      title: The builder of Bulguksa dies
      summary: Silla minister Kim Dae-seong died with Bulguksa Temple, begun in 751, still unfinished, and the state completed it. Legend says he built the temple for his parents in this life, and Seokguram Grotto for those of a former one.
    ja:
      title: 仏国寺を建てた金大城が死去
      summary: '751年から仏国寺を造営していた新羅の宰相、金大城が完成を見ずに亡くなり、国が工事を終えました。現世の父母のために仏国寺を、前世の父母のために石窟庵を建てたと伝わります。'
    zh-Hans:
      title: 佛国寺创建者金大城去世
      summary: 自751年起营建佛国寺的新罗宰相金大城未及完工便去世，工程由国家完成。相传他为今生父母建佛国寺，为前世父母建石窟庵。
    es:
      title: Muere el constructor de Bulguksa
      summary: El ministro de Silla Kim Dae-seong murió sin acabar el Templo Bulguksa, iniciado en 751, y el Estado lo terminó. Según la leyenda, lo erigió por sus padres de esta vida, y la gruta Seokguram por los de una anterior.
    pt:
      title: Morre o construtor de Bulguksa
      summary: O ministro de Silla Kim Dae-seong morreu sem concluir o Templo Bulguksa, iniciado em 751, e o Estado o terminou. Segundo a lenda, ergueu o templo pelos pais desta vida, e a gruta Seokguram pelos de uma vida anterior.
    vi:
      title: Người dựng Chùa Bulguksa qua đời
      summary: Tể tướng Silla Kim Dae-seong mất khi Chùa Bulguksa, khởi công năm 751, còn dang dở, và triều đình xây tiếp. Tương truyền ông dựng chùa cho cha mẹ đời này, còn hang Seokguram cho cha mẹ đời trước.
    th:
      title: ผู้สร้างวัดพุลกุกซาถึงแก่กรรม
      summary: เสนาบดีคิมแดซองแห่งชิลลาถึงแก่กรรมก่อนวัดพุลกุกซาที่เริ่มใน ค.ศ. 751 จะเสร็จ รัฐจึงสร้างต่อ ตำนานว่าเขาสร้างวัดให้พ่อแม่ชาตินี้ และสร้างถ้ำซอกกูรัมให้พ่อแม่ชาติก่อน
    id:
      title: Pembangun Bulguksa wafat
      summary: Menteri Silla Kim Dae-seong wafat sebelum Kuil Bulguksa, yang dimulai pada 751, selesai, lalu negara merampungkannya. Konon kuil itu ia bangun untuk orang tuanya di kehidupan ini, dan Gua Seokguram untuk orang tua di kehidupan lampau.
