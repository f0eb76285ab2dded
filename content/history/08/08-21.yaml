- id: 1821-birth-of-kim-dae-geon
  year: 1821
  calendar: gregorian
  placeIds: [tour-125969]
  source:
    dataset: tourapi
    reference: '125969'
  texts:
    ko:
      title: 김대건이 태어나다
      summary: 한국인 최초의 천주교 사제가 될 김대건이 여러 대에 걸쳐 순교자를 낸 집안에서 태어났습니다. 당진의 솔숲에 자리한 그의 생가터는 지금 솔뫼성지가 되었습니다.
    en:
      title: Andrew Kim Dae-geon is born
      summary: Kim Dae-geon, who became the first Korean Catholic priest, was born into a family that gave the church martyrs over four generations. His birthplace among the pines of Dangjin is now the Solmoe Shrine.
    ja:
      title: 金大建の誕生
      summary: 韓国人初のカトリック司祭となる金大建が、四代にわたって殉教者を出した家に生まれました。唐津の松林にある生誕地は、今はソルメ聖地となっています。
    zh-Hans:
      title: 金大建诞生
      summary: 韩国首位天主教神父金大建出生在一个四代都有人殉道的家庭。他在唐津松林间的出生地如今是松山圣地。
    es:
      title: Nace Andrés Kim Dae-geon
      summary: Kim Dae-geon, el primer sacerdote católico coreano, nació en una familia que dio mártires durante cuatro generaciones. Su lugar natal, entre los pinos de Dangjin, es hoy el Santuario de Solmoe.
    pt:
      title: Nasce André Kim Dae-geon
      summary: Kim Dae-geon, o primeiro padre católico coreano, nasceu numa família que deu mártires por quatro gerações. Seu local de nascimento, entre os pinheiros de Dangjin, é hoje o Santuário de Solmoe.
    vi:
      title: Anrê Kim Dae-geon chào đời
      summary: Kim Dae-geon, linh mục Công giáo người Hàn đầu tiên, sinh trong gia đình có bốn đời tử đạo. Nơi ngài chào đời giữa rừng thông Dangjin nay là Thánh địa Solmoe.
    th:
      title: อันดรูว์ คิมแดกอน ถือกำเนิด
      summary: คิมแดกอน บาทหลวงคาทอลิกชาวเกาหลีคนแรก เกิดในครอบครัวที่มีมรณสักขีถึงสี่ชั่วคน บ้านเกิดกลางป่าสนในทังจินปัจจุบันคือสักการสถานซลเม
    id:
      title: Andreas Kim Dae-geon lahir
      summary: Kim Dae-geon, imam Katolik Korea pertama, lahir dalam keluarga yang melahirkan martir selama empat generasi. Tempat kelahirannya di antara pinus Dangjin kini menjadi Tempat Ziarah Solmoe.
